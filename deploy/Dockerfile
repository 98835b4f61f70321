FROM node:24-slim AS back-office
WORKDIR /build
COPY package.json package-lock.json .npmrc ./
COPY apps/admin/package.json apps/admin/
RUN npm ci --workspace apps/admin
COPY apps/admin apps/admin
RUN npm run build --workspace apps/admin

FROM node:24-slim AS server
WORKDIR /build
COPY services/api/package.json services/api/package-lock.json services/api/.npmrc ./
RUN npm ci
COPY services/api/.swcrc ./
COPY services/api/src src
RUN npm run build && npm prune --omit=dev

FROM node:24-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 STORAGE_DIRECTORY=/data BACK_OFFICE_DIRECTORY=/app/back-office
# glibc would otherwise retain the memory of decoded photos in one arena per thread.
ENV MALLOC_ARENA_MAX=2
COPY --from=server /build/package.json ./
COPY --from=server /build/node_modules node_modules
COPY --from=server /build/dist dist
COPY --from=back-office /build/apps/admin/dist back-office
COPY services/api/migrations migrations
RUN mkdir /data && chown node /data
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "dist/main.js"]
