# Caddy with the web app. The build context is the repository root.
FROM node:20-slim AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
RUN npm ci
COPY . .
ARG EXPO_PUBLIC_APPLE_SERVICES_ID
ARG EXPO_PUBLIC_SENTRY_DSN
RUN EXPO_PUBLIC_API_URL=/api npm run build:web

FROM caddy:2-alpine
COPY deploy/Caddyfile /etc/caddy/Caddyfile
COPY --from=build /app/dist/web /srv/web
