# The price proxy. docs/deployment.md says how to run it.
FROM node:22-slim AS build
WORKDIR /belfry
COPY .npmrc package.json package-lock.json tsconfig.base.json ./
COPY contract/package.json contract/
COPY server/package.json server/
RUN npm ci -w server
COPY contract contract
COPY server server
RUN npm run build -w server && npm ci -w server --omit=dev

FROM node:22-slim
WORKDIR /belfry
COPY --from=build /belfry .
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "--max-old-space-size=1024", "server/dist/main.js"]
