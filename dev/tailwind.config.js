// Tailwind resolves its config from the working directory; without this file a build in dev/ has no styles.
module.exports = require("../tailwind.config");
