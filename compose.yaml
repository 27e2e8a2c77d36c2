# One node and its database. Put POSTGRES_PASSWORD (letters and digits) in .env beside this file.
services:
  sitenote:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://sitenote:${POSTGRES_PASSWORD:?set it in .env}@database/sitenote
    ports:
      # Loopback only: publish it through a proxy that terminates TLS.
      - 127.0.0.1:8080:8080
    volumes:
      - files:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:18
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: sitenote
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username sitenote
      interval: 5s
      retries: 12

volumes:
  files:
  database:
