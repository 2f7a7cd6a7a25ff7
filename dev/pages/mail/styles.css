#inbox {
  flex: 0 1 380px;
}

#mail-list {
  gap: 0;
  max-height: calc(100vh - 190px);
  overflow-y: auto;
}

#mail-body {
  flex: 0 1 640px;
  height: calc(100vh - 120px);
  border: 2px solid var(--lilac);
  border-radius: 20px;
  color-scheme: light;
}
