# Build from the repository's root: docker build -f plainlight-backend/Dockerfile -t plainlight-backend .
FROM node:22-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080
WORKDIR /app

COPY package.json package-lock.json ./
COPY plainlight-params/package.json plainlight-params/
COPY plainlight-backend/package.json plainlight-backend/
RUN npm ci --omit=dev --workspace plainlight-backend --workspace plainlight-params && npm cache clean --force

COPY plainlight-params plainlight-params
COPY plainlight-backend plainlight-backend

USER node
EXPOSE 8080
CMD ["node", "plainlight-backend/index.js"]
