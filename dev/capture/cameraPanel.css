.camera-panel {
  position: fixed;
  top: 24px;
  left: calc(50% + 239px);
  color: #eceff1;
  font: 14px/28px Inter-Regular;
}

.camera-panel fieldset {
  margin: 0 0 16px;
  padding: 0;
  border: 0;
}

.camera-panel legend {
  font-family: Inter-SemiBold;
}

.camera-panel label {
  display: flex;
  gap: 8px;
  align-items: center;
  cursor: pointer;
}

@media (max-width: 800px) {
  .camera-panel {
    display: none;
  }
}
