const { version } = require("../package.json");

module.exports = {
  name: "Nods",
  slug: "nods",
  scheme: "nods",
  version,
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
};
