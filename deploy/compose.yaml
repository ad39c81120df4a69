name: kitroll

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging:
    driver: local

x-server: &server
  <<: *service
  build:
    context: ../server
    dockerfile: ../deploy/server.Dockerfile
  environment:
    SECRET_KEY: ${SECRET_KEY:?}
    DATABASE_URL: postgresql://kitroll:${POSTGRES_PASSWORD:?}@postgres/kitroll
    CELERY_BROKER_URL: redis://redis
    WEB_ORIGIN: https://${DOMAIN:?}
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
    # Only Caddy can reach the API, and it replaces a client's own X-Forwarded-For.
    FORWARDED_ALLOW_IPS: '*'
    AUTH_RATE_LIMIT_PER_MINUTE: ${AUTH_RATE_LIMIT_PER_MINUTE:-}
    MAIL_FROM: ${MAIL_FROM:?}
    SMTP_HOST: ${SMTP_HOST:?}
    SMTP_PORT: ${SMTP_PORT:-}
    SMTP_SECURITY: ${SMTP_SECURITY:-}
    SMTP_USERNAME: ${SMTP_USERNAME:-}
    SMTP_PASSWORD: ${SMTP_PASSWORD:-}
    APPLE_BUNDLE_ID: ${APPLE_BUNDLE_ID:-}
    APPLE_SERVICES_ID: ${APPLE_SERVICES_ID:-}
    APPLE_TEAM_ID: ${APPLE_TEAM_ID:-}
    APPLE_KEY_ID: ${APPLE_KEY_ID:-}
    APPLE_PRIVATE_KEY: ${APPLE_PRIVATE_KEY:-}
  volumes:
    - photos:/data/photos
  depends_on:
    migrations:
      condition: service_completed_successfully
    redis:
      condition: service_healthy

services:
  web:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/web.Dockerfile
      args:
        EXPO_PUBLIC_APPLE_SERVICES_ID: ${APPLE_SERVICES_ID:-}
        EXPO_PUBLIC_SENTRY_DSN: ${SENTRY_DSN:-}
    environment:
      SITE_ADDRESS: ${DOMAIN:?}
      API_UPSTREAM: api:8000
      WEB_ROOT: /srv/web
      APPLE_ORIGINS: ${APPLE_SERVICES_ID:+https://appleid.cdn-apple.com https://appleid.apple.com}
      SENTRY_ORIGIN: ${SENTRY_ORIGIN:-}
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    volumes:
      - certificates:/data

  api:
    <<: *server
    healthcheck:
      test: python -c "import urllib.request as r; r.urlopen('http://127.0.0.1:8000/health')"

  migrations:
    <<: *server
    command: alembic upgrade head
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  worker:
    <<: *server
    command: celery --app kitroll.worker worker --concurrency=2 --loglevel=info

  beat:
    <<: *server
    command: celery --app kitroll.worker beat --schedule=/data/beat-schedule --loglevel=info

  postgres:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: kitroll
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the image's first-run server listens only on its socket.
      test: pg_isready --host=127.0.0.1 --username=kitroll
      interval: 5s
      retries: 12

  redis:
    <<: *service
    image: redis:7-alpine
    command: redis-server --appendonly yes
    volumes:
      - redis:/data
    healthcheck:
      test: redis-cli ping
      interval: 5s

volumes:
  certificates:
  photos:
  postgres:
  redis:
