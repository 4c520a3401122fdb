const path = require("node:path");

const express = require("express");

const { appPort } = require("./settings");

const EXPORT_DIRECTORY = path.resolve(__dirname, "../../dev/dist");

express()
  .use(express.static(EXPORT_DIRECTORY))
  // Link paths such as /invite/{token} load the app too.
  .use((request, response) => response.sendFile("index.html", { root: EXPORT_DIRECTORY }))
  .listen(appPort, "localhost");
