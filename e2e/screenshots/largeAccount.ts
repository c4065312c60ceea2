import { defineScenarios } from '../harness'

defineScenarios([
  { name: 'home', path: '/', account: 'large' },
  { name: 'clients', path: '/clients', account: 'large' },
])
