import psycopg
from psycopg.conninfo import conninfo_to_dict
from psycopg.sql import SQL, Identifier


def create_database_if_missing(database_url: str) -> None:
    """Create the database unless it exists.

    Raises psycopg.Error if the server is unreachable or the role may not create databases.
    """
    try:
        psycopg.connect(database_url).close()
    except psycopg.OperationalError:
        # libpq gives no SQLSTATE for a failed connection, so pg_database tells the causes apart.
        database_name = str(conninfo_to_dict(database_url).get("dbname", ""))
        with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if not database_name or connection.execute(query, [database_name]).fetchone():
                raise
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(database_name)))
