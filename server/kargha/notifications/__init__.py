"""Email, push and Socket.IO delivery through a transactional outbox."""
