// Native, since Hermes would hold up scrolling for every photo.
export {
    toByteArray as fromBase64,
    fromByteArray as toBase64,
} from "react-native-quick-base64";
