from brushbook.accounts import routes as account_routes
from brushbook.activity import routes as activity_routes
from brushbook.application_plans import routes as application_plan_routes
from brushbook.availability import routes as availability_routes
from brushbook.bookings import routes as booking_routes
from brushbook.businesses import routes as business_routes
from brushbook.calendar_feed import routes as calendar_feed_routes
from brushbook.cancellations import routes as cancellation_routes
from brushbook.card_payments import routes as card_payment_routes
from brushbook.clients import routes as client_routes
from brushbook.clients.importing import routes as client_import_routes
from brushbook.documents import routes as document_routes
from brushbook.earnings import routes as earnings_routes
from brushbook.expenses import routes as expense_routes
from brushbook.exports import routes as export_routes
from brushbook.forms import routes as form_routes
from brushbook.inquiries import routes as inquiry_routes
from brushbook.looks import routes as look_routes
from brushbook.media import routes as media_routes
from brushbook.party import routes as party_routes
from brushbook.patch_tests import routes as patch_test_routes
from brushbook.payments import routes as payment_routes
from brushbook.plans import routes as plan_routes
from brushbook.portfolio import routes as portfolio_routes
from brushbook.productions import routes as production_routes
from brushbook.projects import routes as project_routes
from brushbook.public import link_routes as page_link_routes
from brushbook.public import routes as public_routes
from brushbook.rate_cards import routes as rate_card_routes
from brushbook.reminders import routes as reminder_routes
from brushbook.search import routes as search_routes
from brushbook.series import routes as series_routes
from brushbook.services import routes as service_routes
from brushbook.timelines import routes as timeline_routes
from brushbook.travel import routes as travel_routes
from brushbook.web import health

API_BLUEPRINTS = (
    account_routes.account_blueprint,
    account_routes.auth_blueprint,
    application_plan_routes.blueprint,
    activity_routes.blueprint,
    availability_routes.blueprint,
    booking_routes.blueprint,
    business_routes.blueprint,
    calendar_feed_routes.feed_blueprint,
    calendar_feed_routes.settings_blueprint,
    cancellation_routes.blueprint,
    card_payment_routes.blueprint,
    client_import_routes.blueprint,
    client_routes.blueprint,
    document_routes.blueprint,
    earnings_routes.blueprint,
    expense_routes.blueprint,
    export_routes.blueprint,
    form_routes.blueprint,
    health.blueprint,
    inquiry_routes.blueprint,
    look_routes.blueprint,
    media_routes.logo_blueprint,
    media_routes.media_blueprint,
    media_routes.photo_blueprint,
    page_link_routes.blueprint,
    party_routes.blueprint,
    patch_test_routes.blueprint,
    payment_routes.blueprint,
    plan_routes.notification_blueprint,
    plan_routes.plan_blueprint,
    portfolio_routes.image_blueprint,
    portfolio_routes.item_blueprint,
    production_routes.blueprint,
    project_routes.blueprint,
    public_routes.blueprint,
    rate_card_routes.blueprint,
    reminder_routes.blueprint,
    search_routes.blueprint,
    series_routes.blueprint,
    service_routes.blueprint,
    timeline_routes.blueprint,
    travel_routes.blueprint,
)
