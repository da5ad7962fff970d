"""The signed-in customer's cart and the discount rule."""
