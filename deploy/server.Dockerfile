# The API, migrations, worker and beat. The build context is server/.
FROM python:3.11-slim AS dependencies
RUN pip install --no-cache-dir "poetry~=2.5"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 PHOTO_DIRECTORY=/data/photos
RUN useradd --uid 1000 kitroll && install -d -o kitroll /data /data/photos
WORKDIR /app
COPY --from=dependencies /app ./
COPY migrations migrations
COPY kitroll kitroll
USER kitroll
EXPOSE 8000
# The keep-alive timeout exceeds Caddy's 2 minutes, so that Caddy never reuses a closing connection.
CMD ["uvicorn", "kitroll.main:app", "--host=0.0.0.0", "--ws=websockets-sansio", "--ws-max-size=16384", "--timeout-keep-alive=130"]
