from brushbook.services.models import DepositType, PriceType
from brushbook.services.operations import create_service
from brushbook.sync.edits import Values
from brushbook_dev.demo.context import Demo

PERCENT_DEPOSIT: Values = {"deposit_type": DepositType.PERCENT, "deposit_value": 30}

SERVICES: tuple[Values, ...] = (
    {
        "name": "Event makeup",
        "description": "A polished look for a party, gala or photo session. Lashes included.",
        "duration_min": 60,
        "buffer_min": 15,
        "price_cents": 14_000,
        **PERCENT_DEPOSIT,
    },
    {
        "name": "Bridal trial",
        "description": "We design your wedding look together in the studio, and photograph it in daylight.",
        "duration_min": 90,
        "buffer_min": 15,
        "price_cents": 15_000,
    },
    {
        "name": "Bridal makeup",
        "description": "Skin preparation, long-wear makeup and a touch-up kit, wherever you get ready.",
        "duration_min": 90,
        "buffer_min": 30,
        "price_cents": 38_000,
        **PERCENT_DEPOSIT,
    },
    {
        "name": "Editorial and film",
        "description": "Half or full day on set. Tell me about the project and I’ll send a quote.",
        "duration_min": 240,
        "buffer_min": 30,
        "price_type": PriceType.QUOTE,
    },
    {
        "name": "Party makeup",
        "description": "For bridesmaids and family on the wedding morning.",
        "duration_min": 45,
        "price_cents": 12_000,
        "visible": False,
    },
    {"name": "Consultation", "duration_min": 30, "price_cents": 0, "visible": False},
)


def seed_services(demo: Demo) -> None:
    for sort, values in enumerate(SERVICES):
        demo.register_record(values["name"], create_service(demo.business, {**values, "sort": sort}))
