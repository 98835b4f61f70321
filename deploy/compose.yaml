name: fitterly

x-server: &server
  build:
    context: ..
    dockerfile: deploy/Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgres://fitterly@database/fitterly
    PGPASSWORD: ${DATABASE_PASSWORD:?is required}
    # The reverse proxy on the host reaches the container through a private address.
    TRUSTED_PROXIES: uniquelocal

services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: fitterly
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?is required}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username fitterly
      interval: 5s
    shm_size: 256mb
    ports:
      - 127.0.0.1:5432:5432
    volumes:
      - database:/var/lib/postgresql/data

  migrate:
    <<: *server
    command: node dist/cli/migrate.js
    depends_on:
      database:
        condition: service_healthy

  api:
    <<: *server
    restart: unless-stopped
    stop_grace_period: 1m
    depends_on:
      migrate:
        condition: service_completed_successfully
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - storage:/data

volumes:
  database:
  storage:
