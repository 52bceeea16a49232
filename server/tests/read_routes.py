"""The GET routes that can be called on the sample data without knowing a row's id."""

import datetime as dt
from urllib.parse import urlencode

from tideflats.core.port_time import get_port_date


def list_read_paths(openapi):
    """Return a path with its required query for each such route, by operation id."""
    yesterday = get_port_date() - dt.timedelta(days=1)
    values = {
        "session": "Day",
        "date": yesterday,
        "firstDate": yesterday,
        "lastDate": yesterday + dt.timedelta(days=30),
        "name": "Pacific Heron",
    }
    paths = {}
    for path, path_item in openapi["paths"].items():
        if (operation := path_item.get("get")) and operation["tags"] != ["Health"]:
            names = [item["name"] for item in operation.get("parameters", []) if item["required"]]
            if set(names) <= set(values):
                query = urlencode({name: values[name] for name in names})
                paths[operation["operationId"]] = f"{path}?{query}"
    return paths
