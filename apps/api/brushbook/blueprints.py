from brushbook.accounts import routes as account_routes
from brushbook.availability import routes as availability_routes
from brushbook.bookings import routes as booking_routes
from brushbook.businesses import routes as business_routes
from brushbook.clients import routes as client_routes
from brushbook.services import routes as service_routes
from brushbook.web import health

API_BLUEPRINTS = (
    account_routes.account_blueprint,
    account_routes.auth_blueprint,
    availability_routes.blueprint,
    booking_routes.blueprint,
    business_routes.blueprint,
    client_routes.blueprint,
    health.blueprint,
    service_routes.blueprint,
)
