from dev.features import seed_sample_data
from tests.read_routes import list_read_paths
from tests.support import record_queries

# Below the row count of the sample data's lists, so a query per row exceeds it.
MAX_QUERY_COUNT = 12


async def test_no_read_route_runs_a_query_per_row(app, context, editor):
    await seed_sample_data(context)

    query_counts = {}
    for name, path in list_read_paths(app.openapi()).items():
        with record_queries(context) as statements:
            (await editor.get(path)).raise_for_status()
        query_counts[name] = len(statements)

    assert {name: count for name, count in query_counts.items() if count > MAX_QUERY_COUNT} == {}
