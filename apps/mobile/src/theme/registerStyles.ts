import './global.css'

import { Image } from 'expo-image'
import { LinearGradient } from 'expo-linear-gradient'
import { cssInterop } from 'nativewind'

// On a phone, nativewind applies `className` only to core and registered components.
cssInterop(Image, { className: 'style' })
cssInterop(LinearGradient, { className: 'style' })
