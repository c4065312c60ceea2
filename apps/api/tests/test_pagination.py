def test_cursor_visits_each_record_once_in_order(artist):
    names = ["Ada", "ada", "Émile", "Noor", "Zoë"]
    for name in reversed(names):
        artist.create_client(name=name)

    page = artist.get("/clients?limit=2").json
    listed_names = [client["name"] for client in page["items"]]
    while page["next_cursor"]:
        page = artist.get("/clients", query_string={"limit": 2, "cursor": page["next_cursor"]}).json
        listed_names += [client["name"] for client in page["items"]]

    assert [name.lower() for name in listed_names] == [name.lower() for name in names]


def test_booking_list_query_count_does_not_grow_with_its_length(artist, record_queries):
    artist.create_booking()
    with record_queries() as short_list_statements:
        artist.get("/bookings")
    for _ in range(5):
        artist.create_booking(allow_conflict=True)

    with record_queries() as long_list_statements:
        artist.get("/bookings")

    assert len(long_list_statements) == len(short_list_statements)
