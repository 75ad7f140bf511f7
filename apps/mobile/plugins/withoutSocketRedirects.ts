import { type ConfigPlugin, withMainApplication } from "expo/config-plugins";

import { insertCode } from "./insertCode.ts";

/** React Native adds the WebView's cookies for the host, which could tie two connections together. */
const STRICT_CLIENT = `    com.facebook.react.modules.websocket.WebSocketModule.setCustomClientBuilder { client ->
      client.followRedirects(false)
      client.addInterceptor(okhttp3.Interceptor { chain ->
        chain.proceed(chain.request().newBuilder().removeHeader("Cookie").build())
      })
    }`;

/** OkHttp follows a redirect in a WebSocket's handshake. SocketRocket, on iOS, fails the handshake. */
const withoutSocketRedirects: ConfigPlugin = (config) =>
    withMainApplication(config, (mod) =>
        insertCode(mod, {
            above: /loadReactNative\(this\)/,
            code: STRICT_CLIENT,
            tag: "without-socket-redirects",
        }),
    );

export default withoutSocketRedirects;
