from random import Random

from brushbook.businesses.models import Business, Plan
from brushbook.businesses.operations import create_business
from brushbook_dev.accounts import create_verified_user
from brushbook_dev.demo.business import BUSINESS_VALUES


def generate_business(random: Random) -> Business:
    number = random.randrange(10**8)
    owner = create_verified_user(f"artist-{number}@example.com")
    values = {**BUSINESS_VALUES, "slug": f"studio-{number}", "plan": Plan.PRO, "published": True, "owner": owner}
    return create_business(owner, values)
