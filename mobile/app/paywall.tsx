export { Offer as default } from "@/components/paywall/Offer";
