import psycopg

SELECT_TABLE_NAMES = """
    SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'
"""
SELECT_ROWS = "SELECT to_jsonb(record) FROM {} AS record ORDER BY 1"


def select_column(database_url, query):
    with psycopg.connect(database_url) as connection:
        return [value for (value,) in connection.execute(query)]


def dump_tables(database_url):
    """Map each table's name to its rows as JSON objects, in a stable order."""
    with psycopg.connect(database_url) as connection:
        return {
            name: [row for (row,) in connection.execute(SELECT_ROWS.format(name))]
            for (name,) in connection.execute(SELECT_TABLE_NAMES).fetchall()
        }
