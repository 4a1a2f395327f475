FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
COPY --from=build /tmp/rail-ticket-departures-*.tgz /tmp/package.tgz
RUN npm install --global --ignore-scripts /tmp/package.tgz && install -d -o node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT ?? 3000}/ready`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["rail-ticket-departures"]
