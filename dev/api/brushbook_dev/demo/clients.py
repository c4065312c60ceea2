from brushbook.clients.operations import create_client
from brushbook.sync.edits import Values
from brushbook_dev.demo.context import Demo

CLIENTS: tuple[Values, ...] = (
    {
        "name": "Dana Reyes",
        "email": "dana.reyes@example.com",
        "phone": "(518) 555-0142",
        "allergies": "Latex. Use latex-free lash glue and sponges.",
        "skin_type": "Combination",
        "undertone": "Warm",
        "skin_notes": "Shine on the T-zone by midday. Dry patches beside the nose.",
        "preferences": "Soft bronze eyes and a berry lip. Wants her freckles to show.",
        "products_used": ["Satin foundation, Amber 34", "Cream shadow, Bronze", "Matte lipstick, Rosewood"],
        "private_notes": "Nervous in front of the camera. Start with her mother so that she can settle in.",
    },
    {
        "name": "Imani Cole",
        "email": "imani.cole@example.com",
        "phone": "(518) 555-0167",
        "skin_type": "Normal",
        "undertone": "Golden",
        "preferences": "Gold lids, glossy lips, no powder under the eyes.",
        "products_used": ["Serum foundation, Espresso 52", "Loose pigment, Old Gold"],
    },
    {
        "name": "Noor Haddad",
        "email": "noor.haddad@example.com",
        "phone": "(845) 555-0109",
        "skin_type": "Oily",
        "undertone": "Olive",
        "preferences": "Sharp winged liner.",
    },
    {"name": "Lena Fischer", "email": "lena.fischer@example.com", "phone": "(845) 555-0131"},
    {"name": "Odile Marsh", "email": "odile.marsh@example.com", "phone": "(212) 555-0177"},
    {
        "name": "Fieldnote Magazine",
        "email": "accounts@fieldnote.example",
        "phone": "(212) 555-0150",
        "address": "90 Mercer Street, New York, NY 10012",
        "is_company": True,
        "billing_contact": "Marcus Bell, accounts",
        "private_notes": "Pays on the last Friday of the month.",
    },
    {
        "name": "Northlight Pictures",
        "email": "ruth.adeyemi@northlight.example",
        "phone": "(845) 555-0186",
        "address": "Ferry Lane Studios, Kingston, NY 12401",
        "is_company": True,
        "billing_contact": "Ruth Adeyemi, accounts",
        "billing_email": "accounts@northlight.example",
        "billing_address": "Northlight Pictures LLC\n210 Wall Street\nKingston, NY 12401",
    },
    {
        "name": "Sofía Álvarez",
        "email": "sofia.alvarez@example.com",
        "phone": "(518) 555-0123",
        "allergies": "Fragrance and lanolin.",
        "skin_type": "Sensitive",
        "undertone": "Neutral",
        "skin_notes": "Rosacea on both cheeks. A green corrector works well.",
    },
    {
        "name": "Hana Kobayashi",
        "email": "hana.kobayashi@example.com",
        "phone": "(518) 555-0195",
        "skin_type": "Dry",
        "undertone": "Cool",
        "preferences": "Plum tones. Wears contact lenses.",
    },
    {"name": "Bridget O’Connell", "email": "bridget.oconnell@example.com", "skin_type": "Dry", "undertone": "Cool"},
    {"name": "Amara Whitfield", "email": "amara.whitfield@example.com", "phone": "(845) 555-0174"},
    {"name": "Jules Tanaka", "phone": "(518) 555-0138"},
    # A possible duplicate, to merge.
    {"name": "Lena Fisher", "phone": "(845) 555-0131", "preferences": "Soft pink lips, no false lashes."},
)


def seed_clients(demo: Demo) -> None:
    for values in CLIENTS:
        demo.register_record(values["name"], create_client(demo.business, dict(values)))
