interface FollowButtonProps {
  anglerId: string;
}

export const FollowButton = (_props: FollowButtonProps) => null;
