import { View } from 'react-native'

import { getErrorMessage } from '@/api/errorMessages'
import { Button, Field, Icon, useFormField, useToast } from '@/components'
import { useUploadQueue } from '@/offline/useUploadQueue'

import { MediaImage } from './MediaImage'
import { usePhotoPicker } from './usePhotoPicker'

type Props = { name: string }

/** A Formik field whose value is a media id or null. The file uploads once the business exists. */
export function LogoField({ name }: Props) {
  const { value: mediaId, setValue } = useFormField<string | null>(name)
  const uploadQueue = useUploadQueue()
  const { pickFiles } = usePhotoPicker()
  const showToast = useToast()

  async function chooseLogo() {
    const [file] = await pickFiles('library', 1)
    if (!file) return
    await uploadQueue.add(file, 'Logo').then(setValue, (error: unknown) => {
      showToast({ tone: 'danger', message: getErrorMessage(error) })
    })
  }

  return (
    <Field label="Logo" hint="Shown on your booking page, emails and invoices.">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-lg border border-border bg-surfaceMuted">
          {mediaId ? (
            <MediaImage mediaId={mediaId} contentFit="contain" label="Your logo" />
          ) : (
            <Icon name="image-outline" size={26} color="textSecondary" />
          )}
        </View>
        <Button
          variant="outline"
          size="small"
          label={mediaId ? 'Change logo' : 'Add a logo'}
          onPress={() => void chooseLogo()}
        />
        {mediaId ? (
          <Button
            variant="ghost"
            size="small"
            label="Remove"
            accessibilityLabel="Remove logo"
            onPress={() => setValue(null)}
          />
        ) : null}
      </View>
    </Field>
  )
}
