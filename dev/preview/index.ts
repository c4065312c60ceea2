import './preview.css'

import { registerApp } from '@/registerApp'

import { createBrowserAdapters } from './adapters'

declare global {
  interface Window {
    BRUSHBOOK_API_URL?: string
  }
}

const apiUrl = window.BRUSHBOOK_API_URL ?? `http://${window.location.hostname}:5050`

registerApp(createBrowserAdapters(apiUrl))
