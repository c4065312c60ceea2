from uuid import UUID

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.projects import operations, schemas
from brushbook.projects.models import Project
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit

blueprint = ArtistBlueprint("projects", __name__, url_prefix="/projects")


@blueprint.get("")
@blueprint.arguments(schemas.ProjectQuerySchema, location="query")
@blueprint.response(200, schemas.ProjectPageSchema)
def list_projects(query: Values) -> Page[Project]:
    return operations.list_projects(get_current_business(), query)


@blueprint.post("")
@blueprint.arguments(schemas.ProjectCreateSchema)
@blueprint.response(201, schemas.ProjectSchema)
def create_project(values: Values) -> Project:
    return operations.create_project(get_current_business(), values, get_current_edit())


@blueprint.get("/<uuid:project_id>")
@blueprint.response(200, schemas.ProjectSchema)
def get_project(project_id: UUID) -> Project:
    return get_project_or_404(project_id)


@blueprint.patch("/<uuid:project_id>")
@blueprint.arguments(schemas.ProjectUpdateSchema)
@blueprint.response(200, schemas.ProjectSchema)
def update_project(changes: Values, project_id: UUID) -> Project:
    project = get_project_or_404(project_id)
    return operations.update_project(get_current_business(), project, changes, get_current_edit())


@blueprint.delete("/<uuid:project_id>")
@blueprint.response(204)
def delete_project(project_id: UUID) -> None:
    operations.delete_project(get_project_or_404(project_id))


def get_project_or_404(project_id: UUID) -> Project:
    return get_record_or_404(Project, get_current_business(), project_id)
