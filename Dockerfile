FROM node:20-bookworm-slim AS build
WORKDIR /adey
COPY . .
RUN npm ci
ARG EXPO_PUBLIC_MAPBOX_TOKEN
ARG EXPO_PUBLIC_SENTRY_DSN
RUN npm run build
RUN rm -rf node_modules && npm ci --omit=dev --workspace core --workspace backend

FROM node:20-bookworm-slim
ENV NODE_ENV=production
WORKDIR /adey
COPY --from=build /adey/node_modules node_modules
COPY --from=build /adey/core core
COPY --from=build /adey/backend backend
COPY --from=build /adey/mobile/dist mobile/dist
RUN install --directory --owner node --mode 700 /photos
ENV HOST=0.0.0.0 PORT=3000 PHOTO_DIRECTORY=/photos
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--max-old-space-size=1536", "backend/dist/main.js"]
