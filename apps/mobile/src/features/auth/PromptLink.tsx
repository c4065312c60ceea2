import { View } from 'react-native'

import { Link, Text } from '@/components'

type Props = { prompt: string; label: string; onPress: () => void }

export function PromptLink({ prompt, label, onPress }: Props) {
  return (
    <View className="mt-1.5 flex-row flex-wrap items-center justify-center gap-x-1.5">
      <Text variant="label" color="textSecondary">
        {prompt}
      </Text>
      <Link label={label} onPress={onPress} />
    </View>
  )
}
