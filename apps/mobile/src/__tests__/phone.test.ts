// Jest loads the whole app again for each file on each preset, so these share one.
describe("biometric unlock", () => void require("./journeys/biometrics"));
describe("the keystore", () => void require("./journeys/keystore"));
describe("links and codes", () => void require("./journeys/links"));
describe("the network", () => void require("./journeys/network"));
describe("pickers", () => void require("./journeys/pickers"));
describe("screens", () => void require("./journeys/screens"));
