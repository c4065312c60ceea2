import { defineScenarios } from '../harness'

defineScenarios([
  { name: 'sync', path: '/sync' },
  { name: 'sync-offline', path: '/sync', state: 'offline' },
  { name: 'start-up-loading', path: '/sync', state: 'loading', statePaths: /^\/business$/ },
  { name: 'start-up-error', path: '/sync', state: 'error', statePaths: /^\/business$/ },
  { name: 'not-found', path: '/no-such-screen' },
])
