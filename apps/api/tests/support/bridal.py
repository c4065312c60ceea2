def create_project(artist, **values):
    if "client_id" not in values:
        values["client_id"] = artist.create_client()["id"]
    return artist.create("/projects", {"title": "Reyes wedding", **values})
