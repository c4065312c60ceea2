import re

import pytest

from tests.support.bridal import publish_inquiry_form


@pytest.mark.parametrize(
    ("work_types", "expected_kind"),
    [([], "wedding"), (["editorial"], "production"), (["bridal", "special_effects"], "wedding")],
)
def test_form_starts_with_the_kind_of_work_that_the_artist_does(artist, visitor, work_types, expected_kind):
    artist.patch("/business", {"work_types": work_types})

    page = visitor.get(publish_inquiry_form(artist)).text

    assert re.findall(r'value="(\w+)"[^>]* checked', page) == [expected_kind]
