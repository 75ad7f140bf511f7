// Native, since encoding a photo in Hermes would block scrolling.
export {
    toByteArray as fromBase64,
    fromByteArray as toBase64,
} from "react-native-quick-base64";
