import os
import shutil
from pathlib import Path

# Debian and Ubuntu keep the server programs off PATH.
DEBIAN_INSTALL_ROOT = Path("/usr/lib/postgresql")


def find_postgres_program(name: str) -> str:
    debian_directories = sorted(map(str, DEBIAN_INSTALL_ROOT.glob("*/bin")), reverse=True)
    path = shutil.which(name, path=os.pathsep.join(os.get_exec_path() + debian_directories))
    if path is None:
        raise FileNotFoundError(f"{name} was not found: add PostgreSQL's bin directory to PATH")
    return path
