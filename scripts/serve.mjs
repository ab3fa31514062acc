// Serves dist/ to this computer only: node scripts/serve.mjs [port]
import http from "node:http";
import serve from "serve-handler";

const port = Number(process.argv[2] ?? 8080);

http
  .createServer((request, response) => serve(request, response, { public: "dist" }))
  .listen(port, "127.0.0.1", () => console.log(`http://127.0.0.1:${port}`));
