const { name, slug, version, scheme, userInterfaceStyle, experiments } = require("../app.json").expo;

module.exports = {
    name,
    slug,
    version,
    scheme,
    userInterfaceStyle,
    experiments,
    platforms: ["ios", "android", "web"],
    web: { favicon: require.resolve("../assets/icon.png") },
};
