import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError


def test_an_error_omits_the_parameters_of_its_statement(engine):
    with engine.connect() as connection, pytest.raises(DataError) as error:
        connection.execute(text("SELECT :contact, 1 / 0"), {"contact": "Room 12"})

    assert "Room 12" not in str(error.value)
