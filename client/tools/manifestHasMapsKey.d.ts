export function manifestHasMapsKey(): boolean;
