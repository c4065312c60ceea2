import { router } from 'expo-router'

import { Button } from '@/components'
import { BrandFields } from '@/features/businessProfile/BrandFields'

import { StepLayout } from './StepLayout'

export function BrandStepScreen() {
  return (
    <StepLayout
      stepNumber={2}
      title="Your"
      titleItalic="brand"
      footer={
        <Button
          label="Continue"
          trailingIcon="arrow-forward"
          onPress={() => router.navigate('/setup/work')}
        />
      }
    >
      <BrandFields />
    </StepLayout>
  )
}
