export const SAMPLE_TOWN_NAME = "Larkmouth";
