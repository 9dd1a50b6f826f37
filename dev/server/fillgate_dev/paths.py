from pathlib import Path

DEV_DIRECTORY = Path(__file__).resolve().parents[2]
ALEMBIC_CONFIG_PATH = DEV_DIRECTORY.parent / "server" / "alembic.ini"
LOGINS_PATH = DEV_DIRECTORY / "logins.json"
SAMPLE_CODES_PATH = DEV_DIRECTORY / "sample-codes.json"
SAMPLE_PHOTO_DIRECTORY = DEV_DIRECTORY / "sample-vehicles"
