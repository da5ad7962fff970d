from contextlib import contextmanager

from sqlalchemy import event, text

from kargha.core.database import db


def delete_all_rows():
    """Restore the state that the migrations leave. DELETE beats TRUNCATE on small tables."""
    statements = [f'DELETE FROM "{table.name}"' for table in reversed(db.metadata.sorted_tables)]
    db.session.execute(text(";".join([*statements, "INSERT INTO shop_settings DEFAULT VALUES"])))
    db.session.commit()
    db.session.expunge_all()


def save(instance):
    db.session.add(instance)
    db.session.commit()
    return instance


@contextmanager
def record_statements():
    """Yield a list that receives each SQL statement run inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
