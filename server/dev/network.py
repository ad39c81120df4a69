import socket

LOOPBACK = "127.0.0.1"
# As in production. Uvicorn's default of 5 seconds equals the idle timeout of Node and httpx, whose
# requests then race the server's closing of the connection.
KEEP_ALIVE_SECONDS = 130


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as server:
        return int(server.getsockname()[1])
