# The production server alone: no app and no local chain. docs/server.md has its settings.
FROM node:24-slim AS build
WORKDIR /source
COPY package.json pnpm-lock.yaml pnpm-workspace.yaml ./
RUN npm install --global "$(node --print 'require("./package.json").packageManager')"
COPY patches patches
COPY packages/crypto packages/crypto
COPY packages/wire packages/wire
COPY apps/server apps/server
RUN pnpm install --frozen-lockfile --filter @ecmw/server...
RUN pnpm --filter @ecmw/server build

FROM node:24-slim
COPY --from=build /source/apps/server/dist /app
RUN install --directory --owner node --group node --mode 700 /data
USER node
ENV DATA_DIR=/data LISTEN_HOST=0.0.0.0 PORT=8080
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "/app/server.mjs"]
