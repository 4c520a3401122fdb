module.exports = {
  name: "Nods",
  slug: "nods",
  scheme: "nods",
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  web: { output: "single" },
};
