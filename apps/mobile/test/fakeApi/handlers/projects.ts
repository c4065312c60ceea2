import { zProjectCreate } from '@/api/generated/zod.gen'
import { buildProject, PROJECT_CHILD_KEYS } from '@/api/projects'

import { createCollectionRoutes } from '../collection'

export const projectRoutes = createCollectionRoutes({
  table: 'projects',
  path: '/projects',
  build: buildProject,
  createSchema: zProjectCreate,
  childKeys: PROJECT_CHILD_KEYS,
  filter: (project, query) =>
    !query.has('client_id') || query.get('client_id') === project.client_id,
})
