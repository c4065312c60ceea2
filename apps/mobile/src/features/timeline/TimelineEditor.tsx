import { useState } from 'react'
import { View } from 'react-native'

import type { Booking, Timeline } from '@/api/generated'
import {
  Button,
  EmptyState,
  ScreenLayout,
  useSheetState,
  useUnsavedChangesGuard,
} from '@/components'
import { openMemberEditor } from '@/features/party/partyNavigation'
import { useFormatters } from '@/formatting/useFormatters'

import { hasPeople, isOutdated, planBooking, type TimelineDraft } from './draft'
import { OptionsSheet } from './OptionsSheet'
import { PlanAlerts } from './PlanAlerts'
import { ReadyByHeader } from './ReadyByHeader'
import { SendTimelineButton } from './SendTimelineButton'
import type { TaskPosition } from './tasks'
import { TaskSheet } from './TaskSheet'
import { TimelineGrid } from './TimelineGrid'
import { TimelineMenu } from './TimelineMenu'
import { useSaveTimeline } from './useSaveTimeline'

type Props = { booking: Booking; timeline: Timeline | null; initialDraft: TimelineDraft }

/** Edits stay on the screen until saved, so the client gets one mail and not one for each move. */
export function TimelineEditor({ booking, timeline, initialDraft }: Props) {
  const format = useFormatters()
  const { saveDraft } = useSaveTimeline(booking)
  const [editedDraft, setEditedDraft] = useState<TimelineDraft | null>(null)
  const optionsSheet = useSheetState<TimelineDraft>()
  const taskSheet = useSheetState<TaskPosition>()
  const { leaveScreen } = useUnsavedChangesGuard(editedDraft !== null)

  const draft = editedDraft ?? initialDraft
  const plan = planBooking(booking, draft, format.timeZone)
  const isPartyChanged = timeline !== null && isOutdated(booking, timeline, format.timeZone)
  const isSaved = timeline !== null && editedDraft === null && !isPartyChanged
  const openOptions = () => optionsSheet.open(draft)

  async function saveTimeline() {
    if (await saveDraft(draft)) setEditedDraft(null)
  }

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle={booking.title || 'Timeline'}
      headerContent={
        <ReadyByHeader
          label="Everyone ready by"
          time={draft.readyBy}
          booking={booking}
          ceremonyMin={draft.options.ceremony_min}
          onPress={openOptions}
        />
      }
      actions={
        <TimelineMenu
          booking={booking}
          timeline={timeline}
          onEditOptions={openOptions}
          onRebalance={() => setEditedDraft({ ...draft, assignments: [] })}
          onDeleted={() => leaveScreen()}
        />
      }
      footer={
        hasPeople(plan) && (
          <View className="flex-row gap-3">
            {editedDraft ? (
              <Button
                className="flex-1"
                variant="outline"
                label="Undo changes"
                onPress={() => setEditedDraft(null)}
              />
            ) : (
              <Button
                className="flex-1"
                variant="outline"
                label="Add person"
                onPress={() => openMemberEditor(booking)}
              />
            )}
            {isSaved ? (
              <SendTimelineButton timeline={timeline} />
            ) : (
              <Button
                className="flex-1"
                label="Save timeline"
                onPress={() => void saveTimeline()}
              />
            )}
          </View>
        )
      }
    >
      {hasPeople(plan) ? (
        <>
          <PlanAlerts
            booking={booking}
            draft={draft}
            plan={plan}
            isNew={timeline === null}
            isPartyChanged={isPartyChanged}
            onEditOptions={openOptions}
          />
          <TimelineGrid
            booking={booking}
            draft={draft}
            plan={plan}
            onPressTask={taskSheet.open}
            onPressArtist={openOptions}
          />
        </>
      ) : (
        <EmptyState
          motif="clients"
          title="Nobody to plan yet"
          message="Add each person with their services. The timeline works back from the ready-by time."
          action={{ label: 'Add person', icon: 'add', onPress: () => openMemberEditor(booking) }}
        />
      )}
      {optionsSheet.subject && (
        <OptionsSheet
          key={optionsSheet.key}
          draft={optionsSheet.subject}
          visible={optionsSheet.visible}
          onClose={optionsSheet.close}
          onChange={setEditedDraft}
        />
      )}
      {taskSheet.subject && (
        <TaskSheet
          booking={booking}
          artistNames={draft.options.artist_names}
          assignments={plan.schedules}
          position={taskSheet.subject}
          visible={taskSheet.visible}
          onClose={taskSheet.close}
          onChange={(assignments) => setEditedDraft({ ...draft, assignments })}
        />
      )}
    </ScreenLayout>
  )
}
