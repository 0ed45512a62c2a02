services:
  server:
    build:
      context: .
      args:
        EXPO_PUBLIC_MAPBOX_TOKEN: ${EXPO_PUBLIC_MAPBOX_TOKEN:-}
        EXPO_PUBLIC_SENTRY_DSN: ${EXPO_PUBLIC_SENTRY_DSN:-}
    env_file: .env
    environment:
      DATABASE_URL: postgres://adey:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres:5432/adey
      HOST: 0.0.0.0
      PORT: 3000
      PHOTO_DIRECTORY: /photos
    # A reverse proxy on the host terminates TLS and forwards to this port.
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - photos:/photos
    # Each connected phone holds one file descriptor.
    ulimits:
      nofile: 65536
    depends_on:
      postgres:
        condition: service_healthy
    stop_grace_period: 30s
    restart: unless-stopped

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: adey
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'adey']
      interval: 5s
    restart: unless-stopped

volumes:
  database:
  photos:
