import { Image, type ImageSourcePropType } from "react-native";
import { CAR_PICTURE_SCALE } from "@/lib/car/pictures";
import { CAR_PICTURES } from "../../../../assets/car";

interface CarImage {
  type: "asset";
  image: ImageSourcePropType;
}

/** One of a world's car pictures, measured in points, as CarPlay expects. */
export function carImage(worldId: string, name: string): CarImage {
  const source = Image.resolveAssetSource(CAR_PICTURES[worldId][name]);
  const side = source.width / CAR_PICTURE_SCALE;
  return {
    type: "asset",
    image: { ...source, width: side, height: side, scale: CAR_PICTURE_SCALE },
  };
}
