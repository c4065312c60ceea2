import { useFormik } from 'formik'
import { View } from 'react-native'

import { useBookingEdits } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { FormDateField, FormSheet, FormSwitch, FormTimeField, ListCard, Text } from '@/components'
import { addMinutesToInstant, toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { useIsOnline } from '@/offline/useIsOnline'

const CHALLENGE_PERIOD_MIN = 24 * 60

type Props = { hold: Booking; visible: boolean; onClose: () => void; onSendMail: () => void }

export function ChallengeSheet({ hold, visible, onClose, onSendMail }: Props) {
  const format = useFormatters()
  const isOnline = useIsOnline()
  const { updateBooking } = useBookingEdits()
  const { name, email } = hold.client
  const formik = useFormik({
    initialValues: {
      ...format.toWallClock(addMinutesToInstant(new Date(), CHALLENGE_PERIOD_MIN)),
      sendsMail: false,
    },
    validate: ({ date, minuteOfDay }) =>
      toEpochMs(format.toInstant(date, minuteOfDay)) > Date.now()
        ? {}
        : { minuteOfDay: 'Choose a later time' },
    onSubmit: ({ date, minuteOfDay, sendsMail }) => {
      updateBooking(hold, { challenge_deadline_at: format.toInstant(date, minuteOfDay) })
      onClose()
      if (sendsMail && isOnline) onSendMail()
    },
  })

  return (
    <FormSheet
      title="Challenge the hold"
      submitLabel="Start challenge"
      formik={formik}
      visible={visible}
      onClose={onClose}
    >
      <Text color="textSecondary">
        {name} has until this deadline to confirm {format.formatDate(hold.start_at, 'long')} or
        release it.
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <FormDateField name="date" label="Answer by" minDate={format.getToday()} className="grow" />
        <FormTimeField name="minuteOfDay" label="Time" className="grow" />
      </View>
      {email && isOnline ? (
        <ListCard>
          <FormSwitch
            name="sendsMail"
            label="Email the deadline"
            subtitle="It doesn’t say who is asking."
          />
        </ListCard>
      ) : (
        <Text variant="small" color="textSecondary">
          {email
            ? 'You can email them the deadline once you’re back online.'
            : `${name} has no email address, so tell them yourself.`}
        </Text>
      )}
    </FormSheet>
  )
}
