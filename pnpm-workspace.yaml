packages:
    - apps/*
    - packages/*

allowBuilds:
    "@foundry-rs/anvil": false
    "@parcel/watcher": false
    better-sqlite3: false
    esbuild: false
    msgpackr-extract: false
    unrs-resolver: false

catalogMode: strict

catalog:
    "@axe-core/playwright": ^4.14.1
    "@expo-google-fonts/chivo-mono": ^0.4.2
    "@expo-google-fonts/inter": ^0.4.3
    "@expo-google-fonts/space-grotesk": ^0.4.1
    "@expo/plist": ^0.11.1
    "@expo/vector-icons": ^15.0.2
    "@fastify/cors": ^11.4.3
    "@fastify/static": ^11.0.0
    "@fastify/websocket": ^11.3.8
    "@foundry-rs/anvil": 1.7.1
    "@metamask/sdk": 0.33.1
    "@metamask/test-dapp": ^9.9.0
    "@noble/ciphers": ^2.5.0
    "@noble/curves": ^2.5.2
    "@noble/hashes": ^2.5.1
    "@noble/post-quantum": ^0.8.2
    "@notifee/react-native": ^9.1.8
    "@playwright/test": ^1.66.1
    "@rainbow-me/rainbowkit": 2.2.11
    "@react-native-async-storage/async-storage": 2.2.0
    "@react-native/jest-preset": 0.88.2
    "@react-navigation/bottom-tabs": ^7.24.0
    "@react-navigation/native": ^7.5.5
    "@react-navigation/native-stack": ^7.22.0
    "@reduxjs/toolkit": ^2.17.0
    "@scure/base": ^2.5.1
    "@scure/bip39": ^2.5.0
    "@shopify/flash-list": ~2.3.2
    "@tanstack/react-query": ^5.109.2
    "@testing-library/react-native": ^14.2.0
    "@types/better-sqlite3": ^9.6.0
    "@types/node": ^24.19.5
    "@types/pg": ^8.23.1
    "@types/pg-cursor": ^2.7.2
    "@types/react": ~19.3.5
    "@types/ws": ^8.18.2
    "@uniswap/v2-core": 1.0.1
    "@uniswap/v2-periphery": 1.1.0-beta.0
    "@uniswap/v3-core": 1.0.1
    "@uniswap/v3-periphery": 1.4.4
    "@wagmi/core": ^3.6.10
    axios: ^1.23.0
    babel-preset-expo: ~58.0.33
    better-sqlite3: ^13.2.0
    date-fns: ^4.4.0
    dependency-cruiser: ^18.9.1
    eslint: ^10.17.0
    eslint-config-prettier: ^10.3.0
    eslint-plugin-perfectionist: ^5.14.0
    eslint-plugin-react-hooks: ^7.1.1
    ethers: ^6.17.0
    ethers-curves: npm:@noble/curves@1.2.0
    eventemitter3: ^5.0.4
    expo: 58.1.5
    expo-build-properties: ~58.0.12
    expo-camera: 58.0.14
    expo-clipboard: ~58.0.4
    expo-constants: ~58.0.16
    expo-document-picker: ~58.0.5
    expo-file-system: ~58.0.18
    expo-font: ~58.0.12
    expo-haptics: ~58.0.8
    expo-image: ~58.0.19
    expo-image-manipulator: ~58.0.16
    expo-image-picker: ~58.0.10
    expo-local-authentication: ~58.0.3
    expo-network: ~58.0.6
    expo-screen-capture: ~58.0.6
    expo-secure-store: ~58.0.4
    expo-sqlite: ~58.0.20
    expo-status-bar: ~58.0.6
    expo-system-ui: ~58.0.7
    fast-check: ^5.0.1
    fast-xml-parser: ^5.12.2
    fastify: ^5.12.10
    fflate: ^0.8.4
    hardhat: 3.18.0
    husky: ^9.1.7
    ipaddr.js: ^2.5.0
    jest: ^30.5.2
    jest-expo: 58.0.16
    jpeg-js: ^0.4.4
    knip: ^6.63.0
    kysely: ^0.29.10
    linkify-it: ^6.1.3
    lint-staged: ^17.7.1
    lru-cache: ^11.6.10
    msgpackr: ^2.1.6
    p-limit: ^7.3.3
    pg: ^8.23.1
    pg-cursor: ^2.22.1
    prettier: ^3.10.3
    qr: ^0.7.2
    react: 19.3.0
    react-dom: 19.3.0
    react-native: 0.88.2
    react-native-gesture-handler: ~3.3.0
    react-native-get-random-values: ^2.0.0
    react-native-nitro-modules: ^0.37.2
    react-native-paper: ^5.15.4
    react-native-qrcode-svg: ^6.3.59
    react-native-quick-base64: ^3.0.3
    react-native-quick-crypto: ^1.1.11
    react-native-safe-area-context: ~5.11.1
    react-native-screens: ~4.31.0
    react-native-svg: 15.16.0
    react-native-web: ~0.21.4
    react-native-webview: 14.0.1
    react-redux: ^9.3.3
    redux-persist: ^6.0.0
    rolldown: 1.6.0
    solc: 0.8.39
    test-renderer: ^1.3.3
    typescript: ~6.0.3
    typescript-eslint: ^8.80.0
    viem: ^2.58.15
    vitest: ^5.1.2
    wagmi: 3.4.2
    ws: ^8.23.4
    zod: ^4.7.3

minimumReleaseAgeExclude:
    - babel-preset-expo@58.0.33
    - zod@4.7.3

overrides:
    # Only tests use MetaMask's SDK, in a browser. These native add-ons would be linked to every copy of ws.
    "@metamask/sdk-communication-layer>bufferutil": "-"
    "@metamask/sdk-communication-layer>utf-8-validate": "-"

peerDependencyRules:
    allowedVersions:
        # wagmi 3.4 has the MetaMask connector of wagmi 2, and does not install every other wallet's SDK with it.
        "@rainbow-me/rainbowkit>wagmi": "3.4"

patchedDependencies:
    expo-sqlite@58.0.20: patches/expo-sqlite@58.0.20.patch
    react-native-webview@14.0.1: patches/react-native-webview@14.0.1.patch
