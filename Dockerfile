FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN npm run build \
  && npx --yes "$(node -p 'require("./package.json").packageManager')" \
    --filter @sitenote/api --config.node-linker=isolated deploy --prod --legacy /server

FROM node:22-slim
COPY --from=build /server /opt/sitenote
RUN ln -s /opt/sitenote/dist/cli.js /usr/local/bin/sitenote \
  && chmod +x /opt/sitenote/dist/cli.js \
  && install -d -o node -g node -m 700 /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK --start-period=60s \
  CMD node -e 'fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(r => process.exit(r.ok ? 0 : 1))'
CMD ["sitenote", "start"]
